import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column, Scrim, Sheet } from '../styles/layout';
import { space } from '../styles/theme';
import Overlay from './Overlay';
import { Heading } from './Text';

const rising = { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 };

/** A question in the middle of the screen or, as a `sheet`, from its foot. */
export default function Dialog({ title, sheet, gutter = space.xl, onClose, children }) {
  const { bottom } = useSafeAreaInsets();
  const padding = {
    paddingHorizontal: gutter,
    paddingTop: space.xl,
    paddingBottom: space.lg + (sheet ? bottom : 0),
  };
  return (
    <Overlay label={title} onClose={onClose}>
      <Scrim $centered={!sheet}>
        <Sheet style={sheet && rising}>
          <ScrollView>
            <Column style={padding}>
              <Heading align="center">{title}</Heading>
              {children}
            </Column>
          </ScrollView>
        </Sheet>
      </Scrim>
    </Overlay>
  );
}
