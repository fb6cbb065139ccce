import AppText from '../../components/AppText';
import BottomInset from '../../components/BottomInset';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import ScreenScrollView from '../../components/ScreenScrollView';
import QueryGate from '../../components/states/QueryGate';
import { listOptions } from '../../domain/options';
import { PROMPT_CATEGORY_LABELS } from '../../domain/prompt';
import { usePromptsQuery } from '../../hooks/usePrompts';
import PromptSection from './PromptSection';

const TITLE = 'Prompts';

export default function PromptsScreen() {
  const query = usePromptsQuery();
  return (
    <QueryGate query={query} title={TITLE}>
      {prompts => (
        <Screen>
          <ScreenHeader title={TITLE} />
          <ScreenScrollView>
            <AppText color="foreground-muted">
              Pick a food to start. You enter every time and temperature
              yourself.
            </AppText>
            {listOptions(PROMPT_CATEGORY_LABELS).map(({ value: category }) => (
              <PromptSection
                key={category}
                category={category}
                prompts={prompts.filter(prompt => prompt.category === category)}
              />
            ))}
            <BottomInset />
          </ScreenScrollView>
        </Screen>
      )}
    </QueryGate>
  );
}
