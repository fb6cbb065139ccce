import AppText from '../AppText';

interface FieldLabelProps {
  label: string;
  isOptional?: boolean;
}

export default function FieldLabel({
  label,
  isOptional = false,
}: FieldLabelProps) {
  return (
    <AppText variant="label" className="max-w-full">
      {label}
      {isOptional && (
        <AppText variant="caption" color="foreground-muted">
          {' optional'}
        </AppText>
      )}
    </AppText>
  );
}
