import { enquiriesApi } from '@tradesman/contract/api/enquiries';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { SHOWS_OWN_ERRORS, useSend, type Sender } from '../../../data/use-endpoint';

/** Once it is sent, its job takes the form's place. */
export function useSendEnquiry(): Sender<typeof enquiriesApi.send> {
  const enquiry = useSend(enquiriesApi.send, {
    ...SHOWS_OWN_ERRORS,
    // After a lost reply, the same job in other words is no second enquiry.
    about: ({ body }) => [[...body.tradespersonIds].sort(), body.addressLine, body.urgent],
  });

  // After a render, so that the form's guard has let go.
  const jobId = enquiry.data?.jobs[0]?.id;
  useEffect(() => {
    if (jobId) router.replace(`/job/${jobId}`);
  }, [jobId]);
  return enquiry;
}
