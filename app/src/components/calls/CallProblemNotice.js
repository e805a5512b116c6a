import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { t } from '../../utils/i18n';
import { Button, Notice } from '../common';
import { describeCallProblem } from './describeCallProblem';
import { openSettings } from './permissionHelp';

export function CallProblemNotice({ call, media, onRejoin, onMessage }) {
  const problem = describeCallProblem(call);
  useAnnouncement(problem?.title);
  if (!problem) return null;

  const { title, message, tone = 'caution', denied } = problem;
  const actions = {
    rejoin: { label: t('Join again'), onPress: () => onRejoin() },
    takeOver: { label: t('Take over the call'), onPress: () => onRejoin({ takesOver: true }) },
    audioOnly: { label: t('Switch to audio only'), onPress: media.setAudioOnly },
    withoutCamera: { label: t('Continue with audio only'), onPress: () => media.setCamera(false) },
    camera: { label: t('Try again'), onPress: () => media.setCamera(true) },
  };
  const buttons = [
    ...problem.actions.map(name => actions[name]),
    ...(denied && openSettings ? [{ label: t('Open Settings'), onPress: openSettings }] : []),
    { label: t('Send a message'), onPress: onMessage },
  ];

  return (
    <Notice role="alert" tone={tone} title={title} message={message}>
      <View className="flex-row flex-wrap gap-2 pt-1">
        {buttons.map((button, index) => (
          <Button
            key={button.label}
            pill
            {...button}
            {...(index > 0 && { variant: 'secondary', className: 'bg-card' })}
          />
        ))}
      </View>
    </Notice>
  );
}
