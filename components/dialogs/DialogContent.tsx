import type { LucideIcon } from 'lucide-react-native';
import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import AppText from '../AppText';
import Button, { type ButtonVariant } from '../Button';
import ErrorText from '../ErrorText';
import { WRITE_FAILED_MESSAGE } from '../flashMessages';
import IconTile from '../IconTile';
import type { Tone } from '../tones';

export interface DialogAction {
  label: string;
  variant: ButtonVariant;
  /** Must close or replace the content; it takes no tap after a success. */
  onPress: () => unknown;
  isDisabled?: boolean;
}

export interface DialogContentProps {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  message: string;
  actions: DialogAction[];
  /** Shown when an action rejects. A flash message would be under the modal. */
  failureMessage?: string;
  children?: ReactNode;
}

export default function DialogContent({
  icon,
  tone,
  title,
  message,
  actions,
  failureMessage = WRITE_FAILED_MESSAGE,
  children,
}: DialogContentProps) {
  const isAnsweredRef = useRef(false);
  const [hasFailed, setHasFailed] = useState(false);
  useAnnouncement(hasFailed ? failureMessage : null);

  async function runAction(action: DialogAction): Promise<void> {
    if (isAnsweredRef.current) {
      return;
    }
    isAnsweredRef.current = true;
    setHasFailed(false);
    try {
      await action.onPress();
    } catch {
      isAnsweredRef.current = false;
      setHasFailed(true);
    }
  }

  return (
    <>
      <IconTile icon={icon} tone={tone} />
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      <AppText color="foreground-muted">{message}</AppText>
      {children}
      {hasFailed && <ErrorText message={failureMessage} />}
      <View className="mt-2 flex-row flex-wrap gap-2">
        {actions.map(action => (
          <Button
            key={action.label}
            label={action.label}
            variant={action.variant}
            isDisabled={action.isDisabled}
            onPress={() => runAction(action)}
            className="min-w-24 grow"
          />
        ))}
      </View>
    </>
  );
}
