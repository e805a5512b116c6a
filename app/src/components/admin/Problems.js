import { msg } from '../../../../rules/text.js';
import { useProblems } from '../../hooks/admin/useServerStatus';
import { t } from '../../utils/i18n';
import { Notice } from '../common';

const TITLES = {
  mail: msg('Email is not going out'),
  disk: msg('The disk needs attention'),
  backup: msg('A backup is overdue'),
};

export function Problems() {
  return useProblems().map(({ kind, message }) => (
    <Notice key={kind} role="alert" tone="bad" title={t(TITLES[kind])} message={message} />
  ));
}
