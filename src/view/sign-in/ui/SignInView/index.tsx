import { CodeStep } from '../CodeStep';
import { PhoneStep } from '../PhoneStep';
import { useSignIn } from '../useSignIn';

export function SignInView() {
  const flow = useSignIn();
  return flow.sentCode ? (
    <CodeStep flow={flow} sentCode={flow.sentCode} />
  ) : (
    <PhoneStep flow={flow} />
  );
}
