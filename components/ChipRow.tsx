import { ScrollView, type ScrollViewProps } from 'react-native';

/** One scrolling line of chips that extends through the screen's padding. */
export default function ChipRow(props: ScrollViewProps) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-5 shrink-0 grow-0"
      contentContainerClassName="items-center gap-2 px-5"
      {...props}
    />
  );
}
