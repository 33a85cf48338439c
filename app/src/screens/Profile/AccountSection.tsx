import { Button } from '../../components/Button';
import { useConfirmation } from '../../components/Dialog';
import { MenuRow } from '../../components/MenuRow';
import { Section } from '../../components/Section';
import { Spinner } from '../../components/Spinner';
import { useAccount, useDevice, useSession } from '../../hooks/contexts';
import { toastProblem, useRequest } from '../../hooks/use-request';
import { profileWords } from '../../i18n/account';
import { showToast } from '../../store/toast';

export function AccountSection() {
  const { api, queue } = useAccount();
  const { links, crashReports } = useDevice();
  const session = useSession();
  const { ask, dialog } = useConfirmation();

  const leaveBy = (leave: () => Promise<void>) => void leave().catch(crashReports.report);

  const exporting = useRequest(async () => links.openInBrowser((await api('linkToExport', {})).url), {
    onProblem: toastProblem,
  });
  const deleting = useRequest(() => api('deleteUser', {}), {
    onDone() {
      leaveBy(session.forget);
      showToast(profileWords.deleted);
    },
    onProblem: toastProblem,
  });

  return (
    <Section title={profileWords.account}>
      <MenuRow
        icon="download"
        title={profileWords.exportData}
        detail={profileWords.exportDetail}
        end={exporting.isRunning ? <Spinner /> : undefined}
        onPress={exporting.start}
      />
      <MenuRow
        icon="log-out"
        title={profileWords.signOut}
        onPress={() =>
          ask(profileWords.signOutQuestion(queue.store.getState().waiting.length), () =>
            leaveBy(session.signOut),
          )
        }
      />
      <Button
        look="warning"
        label={profileWords.deleteAccount}
        busy={deleting.isRunning}
        onPress={() => ask(profileWords.deleteQuestion, deleting.start)}
      />
      {dialog}
    </Section>
  );
}
