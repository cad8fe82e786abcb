import { generate, parse, type CssNode } from 'css-tree';
import type { Attributes } from './extract-text';
import { getChildNodes, getDeclarations } from './sanitize-css';

/** One type, class or id, or a type with one class. */
const SIMPLE_SELECTOR = /^(?:#|\w*\.)?[\w-]+$/;
const UNCONDITIONAL_MEDIA = /^(?:only )?(?:screen|all)$/i;

/** Lowercase values by lowercase property name. */
export type Style = Map<string, string>;

interface StyleEntry {
  property: string;
  value: string;
  isImportant: boolean;
}

function readStyleEntries(block: CssNode): StyleEntry[] {
  return getDeclarations(block).map(({ property, value, important }) => ({
    property: property.toLowerCase(),
    value: generate(value).trim().toLowerCase(),
    isImportant: important !== false,
  }));
}

/** Approximates the cascade from simple selectors, outside media conditions, and inline styles. */
export class StyleIndex {
  /** The properties set by rules whose selectors the index cannot match. */
  readonly unmatchedProperties = new Set<string>();
  private readonly entriesBySelector = new Map<string, Map<string, StyleEntry>>();
  private readonly entriesByInlineStyle = new Map<string, StyleEntry[]>();

  constructor(styleSheet: string) {
    this.addRules(parse(styleSheet, { parseValue: false }));
  }

  getStyle(tagName: string, attributes: Attributes): Style {
    const classNames = attributes.class?.split(/\s+/) ?? [];
    const selectorsBySpecificity = [
      tagName,
      ...classNames.map((className) => `.${className}`),
      ...classNames.map((className) => `${tagName}.${className}`),
      `#${attributes.id ?? ''}`,
    ];
    const sheetEntries = selectorsBySpecificity.flatMap((selector) => [
      ...(this.entriesBySelector.get(selector)?.values() ?? []),
    ]);
    const entries = [...sheetEntries, ...this.getInlineEntries(attributes.style ?? '')];
    const importantEntries = entries.filter((entry) => entry.isImportant);
    return new Map([...entries, ...importantEntries].map((entry) => [entry.property, entry.value]));
  }

  private getInlineEntries(style: string): StyleEntry[] {
    const entries =
      this.entriesByInlineStyle.get(style) ??
      readStyleEntries(parse(style, { context: 'declarationList', parseValue: false }));
    this.entriesByInlineStyle.set(style, entries);
    return entries;
  }

  private addRules(parent: CssNode | null): void {
    for (const node of getChildNodes(parent)) {
      if (node.type === 'Rule') {
        const entries = readStyleEntries(node.block);
        for (const selector of getChildNodes(node.prelude))
          this.addRule(generate(selector), entries);
      } else if (node.type === 'Atrule' && node.prelude) {
        if (UNCONDITIONAL_MEDIA.test(generate(node.prelude))) this.addRules(node.block);
      }
    }
  }

  private addRule(selector: string, entries: StyleEntry[]): void {
    if (!SIMPLE_SELECTOR.test(selector)) {
      for (const { property } of entries) this.unmatchedProperties.add(property);
      return;
    }
    const entriesByProperty = this.entriesBySelector.get(selector) ?? new Map<string, StyleEntry>();
    for (const entry of entries) entriesByProperty.set(entry.property, entry);
    this.entriesBySelector.set(selector, entriesByProperty);
  }
}
