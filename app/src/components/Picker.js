import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Content, Divider, Page } from '../styles/layout';
import { colors, CONTENT_WIDTH, radius, space } from '../styles/theme';
import Button from './Button';
import { FlowFrame } from './FlowScreen';
import Icon from './Icon';
import Input from './Input';
import ListRow from './ListRow';
import Overlay from './Overlay';
import Placeholder from './Placeholder';
import Text from './Text';

const page = {
  borderTopLeftRadius: radius.card,
  borderTopRightRadius: radius.card,
  overflow: 'hidden',
};
const list = { width: '100%', maxWidth: CONTENT_WIDTH, alignSelf: 'center', padding: space.lg };

/**
 * A searchable list on a screen of its own. `options` are `{ value, title, subtitle? }`. With
 * `chosen`, the rows are ticked; with `several`, it stays open until Done.
 */
export default function Picker({
  title,
  icon,
  query,
  onQuery,
  options,
  loading,
  chosen,
  several,
  empty,
  above,
  controls,
  onPick,
  onClose,
}) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const renderOption = ({ item }) => {
    const ticked = chosen?.includes(item.value);
    return (
      <ListRow
        icon={item.icon ?? icon}
        title={item.title}
        subtitle={item.subtitle}
        language={item.language}
        end={ticked ? <Icon name="check" color={colors.success} /> : null}
        {...(chosen && { role: several ? 'checkbox' : 'radio', 'aria-checked': ticked })}
        onPress={() => onPick(item.value)}
      />
    );
  };
  return (
    <Overlay label={title} onClose={onClose}>
      <FlowFrame title={title} closes onBack={onClose}>
        <Content>
          {controls}
          <Input
            anyDirection
            autoFocus
            icon="search"
            label={t('common.search')}
            placeholder={t('common.search')}
            maxLength={100}
            value={query}
            onChangeText={onQuery}
          />
        </Content>
        <Page style={[page, { paddingBottom: bottom }]}>
          <FlatList
            data={options}
            initialNumToRender={14}
            keyboardShouldPersistTaps="handled"
            keyExtractor={(item) => item.key ?? item.value}
            renderItem={renderOption}
            contentContainerStyle={list}
            ItemSeparatorComponent={Divider}
            ListHeaderComponent={above}
            ListEmptyComponent={
              loading ? (
                <Placeholder />
              ) : (
                <Text role="status" color={colors.muted}>
                  {empty ?? t('common.noMatches')}
                </Text>
              )
            }
          />
          {several && (
            <Content>
              <Button label={t('common.done')} onPress={onClose} />
            </Content>
          )}
        </Page>
      </FlowFrame>
    </Overlay>
  );
}
