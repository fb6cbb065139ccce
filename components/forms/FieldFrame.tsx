import { useImperativeHandle, useRef, type ReactNode } from 'react';
import type { RefCallBack } from 'react-hook-form';
import { View } from 'react-native';
import { useRequiredContext } from '../../contexts/useRequiredContext';
import ErrorText from '../ErrorText';
import FieldLabel from './FieldLabel';
import { FormScrollContext } from './FormScrollContext';

interface FieldFrameProps {
  /** The controller's `field.ref`. */
  fieldRef: RefCallBack;
  label?: string;
  isOptional?: boolean;
  /** Shown after the label. */
  accessory?: ReactNode;
  errorMessage?: string;
  children: ReactNode;
}

/** The label above a control and the error message under it. */
export default function FieldFrame({
  fieldRef,
  label,
  isOptional,
  accessory,
  errorMessage,
  children,
}: FieldFrameProps) {
  const scrollToView = useRequiredContext(FormScrollContext);
  const frameRef = useRef<View>(null);

  // react-hook-form calls focus() on the first invalid field after a submit.
  useImperativeHandle(
    fieldRef,
    () => ({ focus: () => scrollToView(frameRef.current!) }),
    [scrollToView],
  );

  return (
    <View ref={frameRef} collapsable={false} className="gap-1.5">
      {label !== undefined && (
        <View className="flex-row flex-wrap items-center gap-x-2">
          <FieldLabel label={label} isOptional={isOptional} />
          {accessory}
        </View>
      )}
      {children}
      {errorMessage !== undefined && <ErrorText message={errorMessage} />}
    </View>
  );
}
