import type { NavigationState } from '@react-navigation/native';
import { useRef } from 'react';

import { lockDocument } from '../library/locking';
import { useServices } from '../services/services';

function getDocumentIds(state: NavigationState | undefined): string[] {
  return (state?.routes ?? []).flatMap(({ params }) =>
    params && 'documentId' in params ? [String(params.documentId)] : [],
  );
}

/** Returns the navigation state listener that locks a document when its last screen is removed. */
export function useLockOnLeave(): (state: NavigationState | undefined) => void {
  const { library } = useServices();
  const previousIds = useRef<string[]>([]);
  return (state) => {
    const documentIds = getDocumentIds(state);
    for (const documentId of previousIds.current) {
      if (!documentIds.includes(documentId)) void lockDocument(library, documentId);
    }
    previousIds.current = documentIds;
  };
}
