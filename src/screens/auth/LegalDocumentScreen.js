import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {useServices} from '../../hooks/useServices';

const SECTION_NAMES = {
  privacy: [
    'controller',
    'data',
    'visibility',
    'processors',
    'retention',
    'rights',
  ],
  terms: [
    'service',
    'conduct',
    'safety',
    'content',
    'moderation',
    'competitions',
  ],
};

export function LegalDocumentScreen({route}) {
  const {documentName} = route.params;
  const {t} = useTranslation();
  const {operatorName, operatorEmail} = useServices().config;

  return (
    <Screen title={t(`legal.${documentName}.title`)}>
      <ScrollContent>
        {SECTION_NAMES[documentName].map(sectionName => (
          <Card
            key={sectionName}
            title={t(`legal.${documentName}.${sectionName}.title`)}>
            <AppText selectable>
              {t(`legal.${documentName}.${sectionName}.body`, {
                operatorName,
                operatorEmail,
              })}
            </AppText>
          </Card>
        ))}
      </ScrollContent>
    </Screen>
  );
}
