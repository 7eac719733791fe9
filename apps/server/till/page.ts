import type { z } from 'zod';
import type { Result } from './payments';

export function element<T extends HTMLElement = HTMLElement>(id: string): T {
  return document.getElementById(id) as T;
}

export const input = (id: string): HTMLInputElement => element(id);

export function create<Name extends keyof HTMLElementTagNameMap>(
  name: Name,
  ...children: (Node | string)[]
): HTMLElementTagNameMap[Name] {
  const created = document.createElement(name);
  created.append(...children);
  return created;
}

export function onSubmit(formId: string, handle: () => void): void {
  element(formId).addEventListener('submit', (event) => {
    event.preventDefault();
    handle();
  });
}

export function showResult(result: Result | null): void {
  const box = element('result');
  element('result-title').textContent = result?.title ?? '';
  element('result-detail').textContent = result?.detail ?? '';
  if (!result) return box.removeAttribute('data-tone');
  box.dataset.tone = result.tone;
  box.scrollIntoView({ block: 'nearest' });
}

export function showProblem(id: string, message = ''): void {
  element(`${id}-problem`).textContent = message;
  input(id).setAttribute('aria-invalid', String(message !== ''));
}

/** The field's value, or undefined with the reason shown beside it. */
export function readField<T>(id: string, schema: z.ZodType<T>): T | undefined {
  const { data, error } = schema.safeParse(input(id).value);
  showProblem(id, error?.issues[0]?.message);
  return data;
}
