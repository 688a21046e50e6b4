import type { RecordingRequest } from '@afterglow/core/recordings/contract';
import { useMutation } from '@tanstack/react-query';
import { refusalCodeOf } from '../../api/ApiError';
import { record } from '../../api/recordings';
import { useServices } from '../../app/services';
import { requireHousehold } from '../../session/requireSignIn';

/** A viewer who turns out to have left home signs in, and the same request then goes through. */
export function useRecord() {
  const services = useServices();
  return useMutation({
    mutationFn: (request: RecordingRequest) =>
      record(services, request).catch(async (error: unknown) => {
        if (refusalCodeOf(error) !== 'sign_in_required') throw error;
        await services.session.recheck();
        if (!(await requireHousehold())) throw error;
        return record(services, request);
      }),
  });
}
