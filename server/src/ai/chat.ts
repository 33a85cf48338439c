import type OpenAI from 'openai';
import * as z from 'zod';
import { connectTo, refuseOnFailure, type ModelServer } from './connection';

export interface Task<Answer> {
  name: string;
  /** Describes every field, because llama.cpp enforces the schema without showing it to the model. */
  prompt: string;
  /** Bounds given through `meta` steer the model, but an answer outside them is still read. */
  schema: z.ZodType<Answer>;
  sampling: { max_tokens: number; temperature: number; presence_penalty?: number };
}

/** What the task is about. Users' words travel as JSON data, apart from the prompt. */
type Subject = { jpeg: Buffer } | { data: object };

/** Thinking would use up the deadline. Ollama reads the first field; llama.cpp and vLLM the second. */
const NO_THINKING = { reasoning_effort: 'none', chat_template_kwargs: { enable_thinking: false } } as const;

function messagesFor(prompt: string, subject: Subject): OpenAI.ChatCompletionMessageParam[] {
  if ('data' in subject) {
    return [
      { role: 'system', content: prompt },
      { role: 'user', content: JSON.stringify(subject.data) },
    ];
  }
  const url = `data:image/jpeg;base64,${subject.jpeg.toString('base64')}`;
  return [
    {
      role: 'user',
      content: [
        { type: 'image_url', image_url: { url } },
        { type: 'text', text: prompt },
      ],
    },
  ];
}

/** The object in an answer, which may follow a think block or sit in a code fence. */
function jsonIn({ choices: [choice] }: OpenAI.ChatCompletion): unknown {
  if (choice?.finish_reason === 'length') throw new Error('The answer was cut short.');
  if (!choice?.message.content) throw new Error('The answer was empty.');
  const text = choice.message.content.replace(/^.*<\/think>/s, '');
  return JSON.parse(text.slice(text.indexOf('{'), text.lastIndexOf('}') + 1));
}

export function chatWith(server: ModelServer) {
  const client = connectTo(server);
  return <Answer>(task: Task<Answer>, subject: Subject, signal: AbortSignal): Promise<Answer> =>
    refuseOnFailure(signal, async () => {
      const completion = await client.chat.completions.create(
        {
          model: server.model,
          messages: messagesFor(task.prompt, subject),
          response_format: {
            type: 'json_schema',
            json_schema: { name: task.name, strict: true, schema: z.toJSONSchema(task.schema) },
          },
          ...task.sampling,
          ...NO_THINKING,
        },
        { signal },
      );
      return task.schema.parse(jsonIn(completion));
    });
}
