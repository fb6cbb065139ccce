import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import ComparePickerScreen from '../screens/compare/ComparePickerScreen';
import CompareScreen from '../screens/compare/CompareScreen';
import LineageScreen from '../screens/lineage/LineageScreen';
import PromptEditorScreen from '../screens/prompts/PromptEditorScreen';
import PromptsScreen from '../screens/prompts/PromptsScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';
import TrialDetailScreen from '../screens/trialDetail/TrialDetailScreen';
import EditTrialScreen from '../screens/trialForm/EditTrialScreen';
import NewTrialScreen from '../screens/trialForm/NewTrialScreen';
import TrialListScreen from '../screens/trialList/TrialListScreen';
import TrialResultScreen from '../screens/trialResult/TrialResultScreen';
import { usePalette } from '../theme/usePalette';
import TransitionGuard from './TransitionGuard';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

function renderScreenLayout({
  children,
}: {
  children: ReactElement;
}): ReactElement {
  return <TransitionGuard>{children}</TransitionGuard>;
}

export default function RootNavigator() {
  const { background } = usePalette();
  const theme = {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background },
  };

  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator
        screenOptions={{ headerShown: false, title: 'Crispbook' }}
        screenLayout={renderScreenLayout}
      >
        <Stack.Screen name="TrialList" component={TrialListScreen} />
        <Stack.Screen name="TrialDetail" component={TrialDetailScreen} />
        <Stack.Screen name="NewTrial" component={NewTrialScreen} />
        <Stack.Screen name="EditTrial" component={EditTrialScreen} />
        <Stack.Screen name="TrialResult" component={TrialResultScreen} />
        <Stack.Screen name="ComparePicker" component={ComparePickerScreen} />
        <Stack.Screen name="Compare" component={CompareScreen} />
        <Stack.Screen name="Lineage" component={LineageScreen} />
        <Stack.Screen name="Prompts" component={PromptsScreen} />
        <Stack.Screen name="PromptEditor" component={PromptEditorScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
