import {
  contactMessageSchema,
  type ContactRequest,
  type DirectoryProfile,
} from '@fuelmark/domain/directory';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextPromptSheet } from '../../../components/forms/TextPromptSheet';
import { Button } from '../../../components/ui';
import { useClientId } from '../../../hooks/app/useClientId';
import { useHaptics } from '../../../hooks/app/useHaptics';
import { useSendRequestMutation } from '../../../hooks/directory/useContactRequests';

interface ContactButtonProps {
  profile: DirectoryProfile;
  latestRequest: ContactRequest | null;
}

export function ContactButton({ profile, latestRequest }: ContactButtonProps): ReactElement {
  const { t } = useTranslation('directory', { keyPrefix: 'profile' });
  const [isComposing, setIsComposing] = useState(false);
  const isWaiting = latestRequest?.status === 'open';
  const contactLabel = t(latestRequest ? 'contactAgain' : 'contact');
  return (
    <>
      <Button
        variant={isWaiting ? 'secondary' : 'primary'}
        icon={isWaiting ? 'checkmark' : 'mail'}
        label={isWaiting ? t('requested') : contactLabel}
        isDisabled={isWaiting}
        onPress={() => setIsComposing(true)}
      />
      {isComposing && <ContactSheet profile={profile} onClose={() => setIsComposing(false)} />}
    </>
  );
}

interface ContactSheetProps {
  profile: DirectoryProfile;
  onClose: () => void;
}

function ContactSheet({ profile, onClose }: ContactSheetProps): ReactElement {
  const { t } = useTranslation('directory', { keyPrefix: 'requests' });
  const id = useClientId();
  const playHaptic = useHaptics();
  const sendRequest = useSendRequestMutation();

  function confirmRequest(): void {
    playHaptic('success');
    onClose();
  }

  return (
    <TextPromptSheet
      title={t('composeTitle', { name: profile.name })}
      field={{ label: t('message'), placeholder: t('messageExample'), hint: t('messageHint') }}
      schema={contactMessageSchema}
      submitLabel={t('send')}
      submission={sendRequest}
      onSubmit={(message) =>
        sendRequest.mutate({ id, recipientId: profile.id, message }, { onSuccess: confirmRequest })
      }
      onClose={onClose}
    />
  );
}
