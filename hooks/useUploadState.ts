import { useStore } from 'zustand';

import type { UploadState } from '@/stores/outboxStore';

import { useOpenWorkspace } from './useOpenWorkspace';

export function useUploadState(address: string | null | undefined): UploadState {
  const { outboxStore } = useOpenWorkspace().replica;
  return useStore(outboxStore, (state) => state.uploadStates.get(address ?? '') ?? 'uploaded');
}

export function useHasFailedUpload(): boolean {
  const { outboxStore } = useOpenWorkspace().replica;
  return useStore(outboxStore, (state) => [...state.uploadStates.values()].includes('failed'));
}
