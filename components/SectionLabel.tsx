import AppText from './AppText';

interface SectionLabelProps {
  label: string;
}

export default function SectionLabel({ label }: SectionLabelProps) {
  return (
    <AppText
      role="heading"
      variant="overline"
      color="foreground-muted"
      className="mt-2"
    >
      {label}
    </AppText>
  );
}
