import {
  EXPORT_FILES,
  exportAccountDataContract,
  type ExportKind,
} from '@fuelmark/domain/accountData';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { callFunction } from '../../services/firebase/callFunction';
import { useServices } from '../app/useServices';
import { useSession } from '../app/useSession';
import { INLINE_ERROR } from '../data/createQueryClient';

/** Writes an export file and opens the share sheet. `documentCount` is the progress. */
export function useExportDataMutation(): UseMutationResult<void, Error, ExportKind> & {
  documentCount: number;
} {
  const { documents } = useServices();
  const { functions, sync } = useSession();
  const [documentCount, setDocumentCount] = useState(0);
  const mutation = useMutation({
    meta: INLINE_ERROR,
    mutationFn: async (kind: ExportKind) => {
      setDocumentCount(0);
      await sync.queue.flush();
      const { fileName, mimeType, generateChunks } = EXPORT_FILES[kind];
      const chunks = generateChunks(async (position) => {
        const page = await callFunction(functions, exportAccountDataContract, position);
        setDocumentCount((count) => count + page.documents.length);
        return page;
      });
      await documents.shareTextFile(fileName, chunks, mimeType);
    },
  });
  return { ...mutation, documentCount };
}
