import Pencil from 'lucide-react-native/icons/pencil';
import { Pressable, View } from 'react-native';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import IconButton from '../../components/IconButton';
import type { Prompt } from '../../domain/prompt';
import { useRootNavigation } from '../../navigation/useRootNavigation';

interface PromptRowProps {
  prompt: Prompt;
}

export default function PromptRow({ prompt }: PromptRowProps) {
  const navigation = useRootNavigation();
  const promptId = prompt.id;
  return (
    <View className="-mr-3 flex-row items-center">
      <Pressable
        role="button"
        testID="prompt"
        aria-label={prompt.isEdited ? `${prompt.title}, edited` : prompt.title}
        accessibilityHint={prompt.hint}
        onPress={() => navigation.navigate('NewTrial', { promptId })}
        className="min-h-14 flex-1 justify-center py-2.5 active:opacity-50"
      >
        <View className="flex-row flex-wrap items-center gap-x-2">
          <AppText variant="bodyStrong" className="max-w-full">
            {prompt.title}
          </AppText>
          {prompt.isEdited && <Badge label="Edited" />}
        </View>
        {prompt.hint !== '' && (
          <AppText variant="caption" color="foreground-muted">
            {prompt.hint}
          </AppText>
        )}
      </Pressable>
      <IconButton
        icon={Pencil}
        label={`Edit ${prompt.title}`}
        color="foreground-muted"
        onPress={() => navigation.navigate('PromptEditor', { promptId })}
      />
    </View>
  );
}
