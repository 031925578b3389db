import { MAX_VIDEO_BYTES, MAX_VIDEO_MB } from '@alento/domain/content.js';
import { draftSchema } from '@alento/domain/schemas/contentRequests.js';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { useCreateDraft, useEditItem, usePublishItem } from '../../api/services/contentDesk.js';
import { showToast } from '../../store/toast.js';
import { useForm } from '../useForm.js';
import { useVideoUpload } from './useVideoUpload.js';

const editorSchema = draftSchema.extend({
  video: z.custom(file => !file || file.size <= MAX_VIDEO_BYTES, `video_too_large:${MAX_VIDEO_MB}`),
});

// `video` is a picked file that has not been sent yet.
const valuesOf = ({
  language,
  type = 'article',
  topics = [],
  title = '',
  summary = '',
  body = '',
}) => ({
  language,
  type,
  topics,
  title,
  summary,
  body,
  video: null,
});

/** The editor's form, and `item`, the server's copy, which a new draft lacks until its first save. */
export const useContentEditor = opened => {
  const { t, i18n } = useTranslation();
  const [item, setItem] = useState(opened);
  const thenPublish = useRef(false);
  const create = useCreateDraft();
  const edit = useEditItem();
  const publish = usePublishItem();
  const upload = useVideoUpload();

  // Each step's answer is kept, so that a second try carries on with the same item.
  const step = async request => {
    const answer = await request;
    setItem(answer);
    return answer;
  };

  const form = useForm({
    schema: editorSchema,
    initialValues: valuesOf(opened ?? { language: i18n.language }),
    onSubmit: async ({ video, ...draft }, { resetForm, setFieldValue }) => {
      const saved = await step(
        item
          ? edit.mutateAsync({ ...draft, id: item.id, revision: item.revision })
          : create.mutateAsync(draft),
      );
      if (video && saved.type === 'video') {
        await step(upload.send(saved.id, video));
        await setFieldValue('video', null, false);
      }
      if (thenPublish.current) await step(publish.mutateAsync(saved.id));
      resetForm({ values: valuesOf(saved) });
      showToast(t(thenPublish.current ? 'content.editor.published' : 'content.editor.saved'));
    },
  });

  const submit = andPublish => {
    if (form.isSubmitting) return;
    thenPublish.current = andPublish;
    form.submitForm();
  };

  return { form, item, setItem, upload, save: () => submit(false), publish: () => submit(true) };
};
