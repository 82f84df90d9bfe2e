import { canChange, hasErrors } from '@arrival-card/core';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import { ErrorNotice } from '../../components/CommonNotices';
import FlowScreen from '../../components/FlowScreen';
import Notice from '../../components/Notice';
import withApplication from '../../components/withApplication';
import showTracker from '../../navigation/showTracker';
import { confirmWithHaptics } from '../../services/haptics';

import ChangeFields from './ChangeFields';
import { ChangesClosed } from './Changes';
import Preview from './Preview';
import useChangeRequest from './useChangeRequest';

const MODE_TITLES = { add: 'traveller.add', remove: 'traveller.remove', delay: 'tracker.delay' };

function ChangeForm({ application, navigation, route: { params: target } }) {
  const { t } = useTranslation();
  const { expected, edit, form, context, next, difference, gone, error, busy, canSubmit, submit } =
    useChangeRequest(target);
  const title = t(MODE_TITLES[target.mode] ?? `changes.titles.${target.kind}`);
  const open = canChange(expected, context);
  const awaitsForm = target.mode === 'add' && hasErrors(form.errors);

  async function send() {
    if (!(await submit())) return;
    confirmWithHaptics();
    showTracker(navigation, target.id);
  }

  return (
    <FlowScreen title={title}>
      {!open && <ChangesClosed application={application} navigation={navigation} />}
      {gone && <Notice text={t('fieldErrors.traveller_unknown')} />}
      {open && !gone && (
        <>
          <ChangeFields {...{ target, form, expected, edit }} />
          {!awaitsForm && (
            <Preview
              typedInto={target.kind !== 'dates'}
              current={expected}
              {...{ next, difference, context }}
            />
          )}
          <ErrorNotice error={error} />
          <ButtonRow>
            <Button kind="glass" label={t('common.back')} onPress={navigation.goBack} />
            <Button label={t('changes.submit')} disabled={!canSubmit} busy={busy} onPress={send} />
          </ButtonRow>
        </>
      )}
    </FlowScreen>
  );
}

export default withApplication(ChangeForm);
