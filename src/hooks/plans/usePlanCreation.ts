import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { useState } from 'react';

import { GpxError, type GpxErrorCode } from '../../domain/gpx/gpxError';
import { importGpx } from '../../lib/plans/importGpx';
import { showErrorToast } from '../../lib/toast/showToast';
import { useRuntime } from '../useRuntime';

type ImportFailure = { code: GpxErrorCode; fileName: string; coordinate: string | null };

/** "New plan" and "Import GPX". Each opens the plan that it creates. */
export function usePlanCreation() {
  const runtime = useRuntime();
  const router = useRouter();
  const [importFailure, setImportFailure] = useState<ImportFailure | null>(null);

  const creation = useMutation({
    mutationFn: () => runtime.plans.createPlan(),
    onSuccess: (plan) => router.push(`/plan/${plan.id}`),
    onError: showErrorToast,
  });

  const gpxImport = useMutation({
    async mutationFn() {
      setImportFailure(null);
      const document = await runtime.services.documentPicker.pickDocument();
      if (!document) return;
      try {
        const plan = await importGpx(runtime, document);
        router.push(`/plan/${plan.id}`);
      } catch (error) {
        if (!(error instanceof GpxError)) throw error;
        const coordinate = error.coordinate && `${error.coordinate.lat}, ${error.coordinate.lon}`;
        setImportFailure({ code: error.code, fileName: document.name, coordinate });
      }
    },
    onError: showErrorToast,
  });

  return {
    createPlan: () => creation.mutate(),
    isCreating: creation.isPending,
    importGpx: () => gpxImport.mutate(),
    isImporting: gpxImport.isPending,
    importFailure,
    dismissImportFailure: () => setImportFailure(null),
  };
}
