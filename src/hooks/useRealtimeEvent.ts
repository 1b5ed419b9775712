import { useEffect, useEffectEvent } from 'react';
import { useRuntime } from '../contexts/RuntimeContext';
import type { EventType } from '../services/api';
import type { EventData, RealtimeEvent } from '../services/realtime/events';

/** Calls listener for each event of type while the component is mounted. Queries refetch without it. */
export function useRealtimeEvent<Type extends EventType>(
  type: Type,
  listener: (data: EventData[Type]) => void,
): void {
  const { realtime } = useRuntime();
  const handleEvent = useEffectEvent((event: RealtimeEvent) => {
    if (event.type === type) {
      listener(event.data as EventData[Type]);
    }
  });
  useEffect(() => realtime.subscribeToEvents(event => handleEvent(event)), [realtime]);
}
