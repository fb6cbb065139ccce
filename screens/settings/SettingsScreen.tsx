import Info from 'lucide-react-native/icons/info';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import BottomInset from '../../components/BottomInset';
import { GUIDANCE_TEXT } from '../../components/guidance';
import RowCard from '../../components/RowCard';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import ScreenScrollView from '../../components/ScreenScrollView';
import SectionLabel from '../../components/SectionLabel';
import packageJson from '../../package.json';
import DefaultUnitRow from './DefaultUnitRow';
import ResetRow from './ResetRow';
import RestorePromptsRow from './RestorePromptsRow';
import SettingsRow from './SettingsRow';

export default function SettingsScreen() {
  return (
    <Screen>
      <ScreenHeader title="Settings" />
      <ScreenScrollView>
        <RowCard>
          <DefaultUnitRow />
        </RowCard>
        <SectionLabel label="Your data" />
        <RowCard>
          <RestorePromptsRow />
          <ResetRow />
        </RowCard>
        <SectionLabel label="About" />
        <RowCard>
          <SettingsRow
            icon={Info}
            title="Personal notes, not safety advice"
            description={GUIDANCE_TEXT}
          />
          <SettingsRow
            icon={ShieldCheck}
            title="Stays on this phone"
            description="No network, no account and no analytics. Trials are left out of backups, so they won’t move to a new phone."
          />
        </RowCard>
        <View accessible className="items-center py-4">
          <AppText variant="heading" color="foreground-muted">
            Crispbook
          </AppText>
          <AppText
            variant="caption"
            color="foreground-muted"
          >{`Version ${packageJson.version}`}</AppText>
        </View>
        <BottomInset />
      </ScreenScrollView>
    </Screen>
  );
}
