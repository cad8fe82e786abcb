import { createTodoLink, endpoints, type MessageHeader, type Todo } from '@letterdone/core';
import { randomUUID } from 'node:crypto';
import type { ApiCaller } from '../support/api-caller';
import type { DemoDates } from './dates';

interface DemoTodo extends Partial<Pick<Todo, 'notes' | 'dueAt' | 'priority' | 'doneAt'>> {
  title: string;
  /** The start of the subject of the inbox message that the to-do links to. */
  subjectPrefix?: string;
}

function createDemoTodos({ getDate, formatDay }: DemoDates): DemoTodo[] {
  const formatDueDate = (dayOffset: number) => formatDay(dayOffset, 'YYYY-MM-DD');
  return [
    {
      title: "Upload last month's receipts",
      dueAt: formatDueDate(-1),
      priority: 'high',
      subjectPrefix: "Last month's expenses",
    },
    { title: 'Confirm the dentist', dueAt: formatDueDate(0), subjectPrefix: 'Your appointment' },
    {
      title: 'Send Marcus the deposit invoice',
      notes: '60 dinner plates, 60 side plates and 40 bowls, in rust. A third up front.',
      dueAt: getDate(3, '10:00').toISOString(),
      subjectPrefix: 'Re: Tableware',
    },
    { title: 'Ring Aunt Carol', dueAt: formatDueDate(9), subjectPrefix: "Re: Mum's birthday" },
    { title: 'Buy stamps', priority: 'low' },
    {
      title: "Replace Eleanor's bowl",
      doneAt: getDate(-1, '11:30').toISOString(),
      subjectPrefix: 'A bowl arrived broken',
    },
    { title: 'Collect the bike', doneAt: getDate(-2, '17:40').toISOString() },
  ];
}

function findMessage(messages: MessageHeader[], subjectPrefix: string): MessageHeader {
  const message = messages.find(({ subject }) => subject.startsWith(subjectPrefix));
  if (!message)
    throw new Error(`No demo message has a subject that starts with "${subjectPrefix}"`);
  return message;
}

export async function addDemoTodos(callApi: ApiCaller, dates: DemoDates): Promise<void> {
  const { messages } = await callApi(endpoints.listMessages, { query: { limit: 200 } });
  const createdAt = dates.getDate(-3, '09:00').toISOString();
  for (const { subjectPrefix, ...fields } of createDemoTodos(dates)) {
    await callApi(endpoints.saveTodo, {
      params: { id: randomUUID() },
      body: {
        priority: 'none',
        ...fields,
        done: Boolean(fields.doneAt),
        source: subjectPrefix ? 'fromEmail' : 'manual',
        link: subjectPrefix ? createTodoLink(findMessage(messages, subjectPrefix)) : null,
        createdAt,
        updatedAt: fields.doneAt ?? createdAt,
        deleted: false,
      },
    });
  }
}
