import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { FallbackProps } from 'react-error-boundary';
import Button from '../../components/Button';
import IconTile from '../../components/IconTile';
import Screen from '../../components/Screen';
import MessageState from '../../components/states/MessageState';
import { useAnnouncement } from '../../hooks/useAnnouncement';

const TITLE = 'Something went wrong';

export default function RenderErrorScreen({
  resetErrorBoundary,
}: FallbackProps) {
  useAnnouncement(TITLE);
  return (
    <Screen>
      <MessageState
        illustration={
          <IconTile icon={TriangleAlert} tone="danger" size="large" />
        }
        title={TITLE}
        message="That screen couldn’t be shown. Your saved trials haven’t been touched."
      >
        <Button
          label="Back to trials"
          icon={RotateCw}
          onPress={resetErrorBoundary}
        />
      </MessageState>
    </Screen>
  );
}
