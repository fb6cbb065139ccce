import type { LucideIcon } from 'lucide-react-native';
import CakeSlice from 'lucide-react-native/icons/cake-slice';
import Carrot from 'lucide-react-native/icons/carrot';
import Drumstick from 'lucide-react-native/icons/drumstick';
import Pizza from 'lucide-react-native/icons/pizza';
import Snowflake from 'lucide-react-native/icons/snowflake';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import IconTile from '../../components/IconTile';
import RowCard from '../../components/RowCard';
import type { Tone } from '../../components/tones';
import {
  PROMPT_CATEGORY_LABELS,
  type Prompt,
  type PromptCategory,
} from '../../domain/prompt';
import PromptRow from './PromptRow';

const CATEGORY_TILES: Record<PromptCategory, { icon: LucideIcon; tone: Tone }> =
  {
    frozen: { icon: Snowflake, tone: 'primary' },
    vegetables: { icon: Carrot, tone: 'success' },
    proteins: { icon: Drumstick, tone: 'warning' },
    reheating: { icon: Pizza, tone: 'primary' },
    baking: { icon: CakeSlice, tone: 'warning' },
  };

interface PromptSectionProps {
  category: PromptCategory;
  prompts: Prompt[];
}

export default function PromptSection({
  category,
  prompts,
}: PromptSectionProps) {
  return (
    <View className="mt-1 gap-3">
      <View className="flex-row items-center gap-3">
        <IconTile {...CATEGORY_TILES[category]} />
        <AppText role="heading" variant="heading" className="flex-1">
          {PROMPT_CATEGORY_LABELS[category]}
        </AppText>
      </View>
      <RowCard>
        {prompts.map(prompt => (
          <PromptRow key={prompt.id} prompt={prompt} />
        ))}
      </RowCard>
    </View>
  );
}
