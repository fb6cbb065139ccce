import Thermometer from 'lucide-react-native/icons/thermometer';
import {
  showFlashMessage,
  WRITE_FAILED_MESSAGE,
} from '../../components/flashMessages';
import SegmentedControl from '../../components/SegmentedControl';
import { UNIT_OPTIONS } from '../../domain/options';
import { useDefaultUnit, useSaveDefaultUnit } from '../../hooks/useDefaultUnit';
import SettingsRow from './SettingsRow';

export default function DefaultUnitRow() {
  const defaultUnit = useDefaultUnit();
  const saveDefaultUnit = useSaveDefaultUnit();
  return (
    <SettingsRow
      icon={Thermometer}
      title="Default unit"
      description="For new trials"
    >
      <SegmentedControl
        label="Default unit"
        options={UNIT_OPTIONS}
        value={defaultUnit}
        onChange={unit =>
          saveDefaultUnit(unit).catch(() =>
            showFlashMessage(WRITE_FAILED_MESSAGE),
          )
        }
      />
    </SettingsRow>
  );
}
