import { router } from 'expo-router';
import { useStored } from '../../../data/use-stored';

interface OtherWayIn {
  emailTypedThere: string;
  switchTo: (path: '/sign-in' | '/sign-up', email: string) => void;
}

/** Sign-in and sign-up lead to each other. The e-mail address goes along, and stays out of the URL. */
export function useOtherWayIn(): OtherWayIn {
  const [typed, keep] = useStored<string>('typed-email');
  return {
    emailTypedThere: typed ?? '',
    switchTo(path, email) {
      keep(email);
      router.replace(path);
    },
  };
}
