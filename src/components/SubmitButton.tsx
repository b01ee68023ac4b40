import { ForgeError } from '@/domain/failure';
import { failureText } from '@/locales/failures';
import { useWasAttempted } from '@/queries/useDraft';
import { Button } from './Button';
import { FailureNotice } from './Notice';

interface Props {
  label: string;
  /** The draft that the button sends. */
  draftKey: string;
  busy: boolean;
  /** A failure that no field explains. */
  failure?: unknown;
  blockedBy?: string;
  onPress: () => void;
}

const unconfirmed = new ForgeError('unconfirmed');

/** Ends a form that goes through `sendOnce`. It becomes "Send again" while a send is unconfirmed. */
export function SubmitButton({ label, draftKey, failure, ...button }: Props) {
  const isResend = useWasAttempted(draftKey) && !button.busy;
  const shown = failure || (isResend && unconfirmed);
  return (
    <>
      {shown ? <FailureNotice error={shown} /> : null}
      <Button {...button} label={isResend ? failureText('sendAgain') : label} />
    </>
  );
}
