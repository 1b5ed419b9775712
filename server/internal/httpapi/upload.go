package httpapi

import (
	"context"

	"wanza.et/server/api"
	"wanza.et/server/internal/auth"
	"wanza.et/server/internal/upload"
)

func (h *Handler) CreateUpload(ctx context.Context, request api.CreateUploadRequestObject) (api.CreateUploadResponseObject, error) {
	form, err := readUploadForm(request.Body)
	if err != nil {
		return nil, err
	}
	input := upload.Input{Purpose: api.UploadPurpose(form.fields.Get("purpose")), FileName: form.fileName, Content: form.content}
	result, err := h.Uploads.Create(ctx, auth.FromContext(ctx).UserID, input, request.Params.IdempotencyKey)
	return api.CreateUpload201JSONResponse(result), err
}

func (h *Handler) DownloadUpload(ctx context.Context, request api.DownloadUploadRequestObject) (api.DownloadUploadResponseObject, error) {
	file, content, err := h.Uploads.Open(ctx, auth.FromContext(ctx), request.ID)
	return api.DownloadUpload200AsteriskResponse{Body: content, ContentType: file.ContentType, ContentLength: int64(file.SizeBytes)}, err
}
