import {ModerationSheet} from './moderation/ModerationSheet';

/** The moderation actions for a report, whether or not anyone flagged it. */
export function ReportModerationSheet({isVisible, onDismiss, report}) {
  if (!isVisible) {
    return null;
  }
  return (
    <ModerationSheet
      target={{targetType: 'report', targetId: report.id}}
      reportStatus={report.status}
      onDismiss={onDismiss}
    />
  );
}
