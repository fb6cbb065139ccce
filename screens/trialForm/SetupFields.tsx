import { memo } from 'react';
import RowCard from '../../components/RowCard';
import {
  BASKET_LOAD_LABELS,
  MIDPOINT_ACTION_LABELS,
  STARTING_STATE_LABELS,
} from '../../domain/options';
import DurationField from './DurationField';
import PickerField from './PickerField';
import PreheatField from './PreheatField';
import type { SetupFieldProps } from './setupFieldProps';
import SetupTextField from './SetupTextField';
import TemperatureField from './TemperatureField';

interface SetupFieldsProps extends SetupFieldProps {
  /** Places the source note directly under the food instead of last. */
  hasInitialSourceNote: boolean;
}

function SetupFields({
  hasInitialSourceNote,
  ...fieldProps
}: SetupFieldsProps) {
  const sourceNoteField = <SetupTextField {...fieldProps} name="sourceNote" />;
  return (
    <>
      <SetupTextField {...fieldProps} name="food" />
      {hasInitialSourceNote && sourceNoteField}
      <SetupTextField {...fieldProps} name="applianceLabel" />
      <TemperatureField {...fieldProps} />
      <DurationField {...fieldProps} />
      <SetupTextField {...fieldProps} name="amount" />
      <RowCard>
        <PickerField
          {...fieldProps}
          name="startingState"
          label="Starting state"
          optionLabels={STARTING_STATE_LABELS}
        />
        <PreheatField {...fieldProps} />
        <PickerField
          {...fieldProps}
          name="basketLoad"
          label="Basket load"
          optionLabels={BASKET_LOAD_LABELS}
        />
        <PickerField
          {...fieldProps}
          name="midpointAction"
          label="Midpoint action"
          optionLabels={MIDPOINT_ACTION_LABELS}
        />
      </RowCard>
      <SetupTextField {...fieldProps} name="midpointNote" />
      {!hasInitialSourceNote && sourceNoteField}
    </>
  );
}

// The form above re-renders when it becomes dirty; the fields need not.
export default memo(SetupFields);
