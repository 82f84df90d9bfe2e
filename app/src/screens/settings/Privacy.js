import { useTranslation } from 'react-i18next';
import { IndependenceNotice } from '../../components/CommonNotices';
import FlowScreen from '../../components/FlowScreen';
import Text from '../../components/Text';
import { Card } from '../../styles/layout';

const PARAGRAPHS = ['onPhone', 'afterPayment', 'linked', 'erasing'];

export default function Privacy() {
  const { t } = useTranslation();
  return (
    <FlowScreen title={t('privacy.title')}>
      <Card $gap="lg">
        {PARAGRAPHS.map((key) => (
          <Text key={key}>{t(`privacy.${key}`)}</Text>
        ))}
        <IndependenceNotice />
      </Card>
    </FlowScreen>
  );
}
