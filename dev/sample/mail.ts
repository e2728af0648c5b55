import { randomUUID } from "node:crypto";
import { addSubjectPrefix, type Mail } from "@chancery/shared";
import { subMinutes } from "date-fns/subMinutes";
import {
  SAMPLE_THREADS,
  type SampleMail,
  type SampleThread
} from "./mail_scripts";
import type { SampleOffice } from "./sample_office";
import { FEATURED_WORK_IDS } from "./staff";

const MAX_UNREAD_AGE_HOURS = 8;

async function sendSampleMail(
  { getUser, clock, now }: SampleOffice,
  { subject, isTrashed }: SampleThread,
  { from, to, cc = [], hoursAgo, body, files = {} }: SampleMail,
  parent: Mail | undefined
): Promise<Mail> {
  clock.setTime(subMinutes(now, hoursAgo * 60));
  const author = getUser(from);
  const attachments = [];
  for (const [name, generateBytes] of Object.entries(files)) {
    const { id } = await author.call("uploadAttachment", {
      query: { name },
      body: await generateBytes()
    });
    attachments.push({ fileId: id });
  }
  const mail = await author.call("sendMail", {
    body: {
      id: randomUUID(),
      toIds: to.map(workId => getUser(workId).id),
      ccIds: cc.map(workId => getUser(workId).id),
      subject: parent ? addSubjectPrefix("Re", subject) : subject,
      body,
      attachments,
      replyToId: parent?.id
    }
  });
  const change = {
    ids: [mail.id],
    isTrashed,
    read: hoursAgo > MAX_UNREAD_AGE_HOURS
  };
  await Promise.all(
    [...to, ...cc].map(workId =>
      getUser(workId).call("updateMails", { body: change })
    )
  );
  return mail;
}

export async function loadSampleMail(office: SampleOffice): Promise<void> {
  for (const thread of SAMPLE_THREADS) {
    let parent: Mail | undefined;
    for (const mail of thread.mails) {
      parent = await sendSampleMail(office, thread, mail, parent);
    }
  }
  await office.getUser(FEATURED_WORK_IDS.staff).call("saveMailDraft", {
    params: { id: randomUUID() },
    body: {
      toIds: [office.getUser("0421").id],
      subject: "Tree planting grant",
      body: "Sofia,\n\nThe grant covers 60% of the planting costs. Before I enter it in the forecast,",
      version: { writerId: randomUUID(), baseRevision: 0, revision: 1 }
    }
  });
}
