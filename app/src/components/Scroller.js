import { createContext, useCallback, useRef } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Content } from '../styles/layout';
import { space } from '../styles/theme';

/** Gives `reveal(view)`. Of the views revealed together, the topmost is scrolled to. */
export const RevealContext = createContext(() => {});

export default function Scroller({ children, ...props }) {
  const { bottom } = useSafeAreaInsets();
  const scroll = useRef(null);
  const content = useRef(null);
  const tops = useRef([]);
  const reveal = useCallback((view) => {
    view?.measureLayout?.(content.current, (_, top) => {
      if (tops.current.push(top) > 1) return;
      setTimeout(
        () => scroll.current?.scrollTo({ y: Math.min(...tops.current.splice(0)) - space.lg }),
        50,
      );
    });
  }, []);
  return (
    <ScrollView ref={scroll} keyboardShouldPersistTaps="handled" {...props}>
      <Content ref={content} style={{ paddingBottom: bottom + space.xxl }}>
        <RevealContext value={reveal}>{children}</RevealContext>
      </Content>
    </ScrollView>
  );
}
