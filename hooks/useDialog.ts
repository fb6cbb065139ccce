import { useState } from 'react';

interface DialogState<Data> {
  isVisible: boolean;
  /** Outlives `close`, so that the dialog keeps its text while it fades out. */
  data: Data | undefined;
  open: (data: Data) => void;
  close: () => void;
}

export function useDialog<Data = void>(): DialogState<Data> {
  const [isVisible, setIsVisible] = useState(false);
  const [data, setData] = useState<Data>();
  return {
    isVisible,
    data,
    open: nextData => {
      setData(nextData);
      setIsVisible(true);
    },
    close: () => setIsVisible(false),
  };
}
