export * from './ApiError';
export * from './generated/client';
export * from './generated/client.schemas';
export * from './pagination';
