import { useTranslation } from 'react-i18next';
import { useSaved, useSetSaved } from '../../api/services/saved.js';
import { IconButton } from '../ui/index.js';

const SaveButton = ({ id }) => {
  const { t } = useTranslation();
  const { mutate: setSaved, isPending, variables: wanted } = useSetSaved(id);
  const listed = useSaved().data?.some(card => card.id === id);
  const saved = isPending ? wanted : listed;
  return (
    <IconButton
      icon={saved ? 'bookmark' : 'bookmark-outline'}
      color="link"
      label={t(saved ? 'content.unsave' : 'content.save')}
      onPress={() => !isPending && setSaved(!saved)}
    />
  );
};

export default SaveButton;
