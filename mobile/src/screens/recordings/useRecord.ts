import type { RecordingRequest } from '@afterglow/core/recordings/contract';
import { useMutation } from '@tanstack/react-query';
import { refusalCodeOf } from '../../api/ApiError';
import { cancelRecording, record } from '../../api/recordings';
import { useServices } from '../../app/services';
import { requireHousehold } from '../../session/requireSignIn';

/** `insteadOfId` is a clashing recording, which is cancelled once another takes its place. */
export function useRecord(insteadOfId?: string) {
  const services = useServices();

  /** A viewer who turns out to have left home signs in, and the same request then goes through. */
  const recordSigningIn = (request: RecordingRequest) =>
    record(services, request).catch(async (error: unknown) => {
      if (refusalCodeOf(error) !== 'sign_in_required') throw error;
      await services.session.recheck();
      if (!(await requireHousehold())) throw error;
      return record(services, request);
    });

  return useMutation({
    mutationFn: recordSigningIn,
    async onSuccess({ id }) {
      // Should this fail, the clash simply stays listed, where the viewer can cancel it.
      if (insteadOfId && insteadOfId !== id)
        await cancelRecording(services, insteadOfId).catch(() => {});
    },
  });
}
