import { View } from 'react-native';
import { PDF } from '../../../../rules/files.js';
import { t } from '../../utils/i18n';
import { fileOf } from '../../utils/timeline';
import { Touchable } from '../common';
import { Thumbnail } from '../files/Thumbnail';
import { PICTURE } from './Bubble';
import { PdfTile } from './PdfTile';

function openLabel({ senderName: sender, attachmentMime, attachmentName: name }, number, total) {
  if (attachmentMime === PDF) {
    return name
      ? t('Open {{name}} from {{sender}}', { name, sender })
      : t('Open the PDF from {{sender}}', { sender });
  }
  return total > 1
    ? t('Open photo {{number}} of {{total}} from {{sender}}', { number, total, sender })
    : t('Open the photo from {{sender}}', { sender });
}

// The files of a group of messages. Several photos stand two to a line.
export function Attachments({ group, onOpen }) {
  const photoCount = group.filter(({ attachmentMime }) => attachmentMime !== PDF).length;
  return (
    <View className="w-56 max-w-full flex-row flex-wrap gap-1">
      {group.map((message, index) => {
        const isPdf = message.attachmentMime === PDF;
        return (
          <Touchable
            key={message.id}
            aria-label={openLabel(message, index + 1, group.length)}
            onPress={() => onOpen(message)}
            className={isPdf ? 'w-full' : 'grow basis-2/5'}>
            {isPdf ? (
              <PdfTile name={message.attachmentName} />
            ) : (
              <Thumbnail
                file={fileOf(message)}
                label={t('Photo from {{sender}}', { sender: message.senderName })}
                className={photoCount > 1 ? 'h-28 rounded-xl' : PICTURE}
              />
            )}
          </Touchable>
        );
      })}
    </View>
  );
}
