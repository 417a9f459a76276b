import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import type { PickedFile } from '@/device';

import type { IncidentValues } from './schema';

export interface IncidentDraft {
  /** Becomes the incident's id, so that sending the draft twice creates one incident. */
  id: string;
  values: Partial<IncidentValues>;
  photos: PickedFile[];
}

function getStorageKey(userId: string): string {
  return `incidentDraft:${userId}`;
}

export function createDraft(eventId = ''): IncidentDraft {
  return {
    id: randomUUID(),
    values: { eventId, subjectUserId: null, description: '' },
    photos: [],
  };
}

export async function loadDraft(userId: string): Promise<IncidentDraft | null> {
  const json = await AsyncStorage.getItem(getStorageKey(userId));
  return json === null ? null : JSON.parse(json);
}

export function deleteDraft(userId: string): Promise<void> {
  return AsyncStorage.removeItem(getStorageKey(userId));
}

/** A draft without a description or a photo is deleted instead. */
export function saveDraft(userId: string, draft: IncidentDraft): Promise<void> {
  const isEmpty = !draft.values.description?.trim() && !draft.photos.length;
  return isEmpty
    ? deleteDraft(userId)
    : AsyncStorage.setItem(getStorageKey(userId), JSON.stringify(draft));
}

export async function removeDraftPhotos(userId: string): Promise<void> {
  const draft = await loadDraft(userId);
  if (draft) await saveDraft(userId, { ...draft, photos: [] });
}
