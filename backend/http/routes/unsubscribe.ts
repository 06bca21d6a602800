import { links } from '@csm/contract/rules/links';
import type { Language, Subject } from '@csm/contract/schemas/codes';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { layOutPage } from '../../mail/layout';
import { checkUnsubscribeLink, unsubscribe } from '../../services/notifications/unsubscribe';
import { Refusal } from '../../support/refusal';
import { textsIn } from '../../support/texts';
import { languageOf } from '../access';
import type { Routes } from '../api';
import { route } from '../route';

const HTML = 'text/html; charset=utf-8';

function page(step: 'ask' | 'done', subject: Subject, language: Language): string {
  const t = textsIn(language);
  const title = t(`codes.subject.${subject}`);
  return layOutPage({
    language,
    subject: title,
    blocks: [
      { text: t(`mail.notifications.unsubscribe.${step}`) },
      ...(step === 'done'
        ? [{ link: t('mail.notifications.settings'), path: links.notificationSettings() }]
        : []),
    ],
    submit: step === 'ask' ? t('mail.notifications.stop') : undefined,
  });
}

/** A person opens this address, so a link that was cut short gets a page with another way, and not JSON. */
function answerDeadLink(error: FastifyError, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  if (!(error instanceof Refusal && error.kind === 'notFound')) throw error;
  const language = languageOf(request);
  const t = textsIn(language);
  const blocks = [{ button: t('mail.notifications.settings'), path: links.notificationSettings() }];
  const subject = t('mail.notifications.unsubscribe.dead');
  return reply.code(404).type(HTML).send(layOutPage({ language, subject, blocks }));
}

export const unsubscribeRoutes: Routes = (api, ctx) => {
  // Mail scanners open every link, so this only asks.
  route(
    api,
    'GET /unsubscribe/:userId/:subject/:signature',
    async ({ params }, reply) => {
      const language = await checkUnsubscribeLink(ctx, params);
      return reply.type(HTML).send(page('ask', params.subject, language));
    },
    { errorHandler: answerDeadLink },
  );

  route(api, 'POST /unsubscribe/:userId/:subject/:signature', async ({ params }, reply) => {
    const language = await unsubscribe(ctx, params);
    reply.type(HTML);
    return page('done', params.subject, language);
  });
};
