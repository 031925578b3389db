import { MAX_CONTACTS } from '@alento/domain/schemas/safetyPlan.js';
import { useTranslation } from 'react-i18next';
import TextField from '../forms/TextField.jsx';
import { Button, Card, IconButton, Row, Section, Text } from '../ui/index.js';

/** The `contacts` of the safety plan's form. */
const ContactFields = ({ form }) => {
  const { t } = useTranslation();
  const { value: contacts, onChange } = form.field('contacts');
  return (
    <Section title={t('wellbeing.plan.contacts')} hint={t('wellbeing.plan.contactsHint')}>
      {contacts.map((contact, place) => {
        const person = t('wellbeing.plan.person', { number: place + 1 });
        return (
          <Card key={place} role="group" aria-label={person} compact>
            <Row>
              <Text variant="strong" grow>
                {person}
              </Text>
              <IconButton
                icon="close"
                label={t('wellbeing.plan.removePerson', { number: place + 1 })}
                onPress={() => onChange(contacts.filter(other => other !== contact))}
              />
            </Row>
            <TextField
              label={t('wellbeing.plan.name')}
              autoCapitalize="words"
              {...form.field(`contacts.${place}.name`)}
            />
            <TextField
              label={t('wellbeing.plan.phone')}
              inputMode="tel"
              {...form.field(`contacts.${place}.phone`)}
            />
          </Card>
        );
      })}
      {contacts.length < MAX_CONTACTS && (
        <Button
          variant="outline"
          icon="person-add-outline"
          label={t('wellbeing.plan.addPerson')}
          onPress={() => onChange([...contacts, { name: '', phone: '' }])}
        />
      )}
    </Section>
  );
};

export default ContactFields;
