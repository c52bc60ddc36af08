/** Indigo's page markup is undocumented, so each aspect lists the plausible implementations. */
export const MARKUP_ASPECTS = {
  links: ['anchor', 'anchorBlank', 'locationHref', 'locationReplace', 'windowOpen'],
  elementIdentity: ['id', 'none'],
  pressHandlers: ['inline', 'perElement', 'delegated'],
  pageSize: ['body', 'wrapper', 'backgroundImage'],
  rendering: ['html', 'script'],
  updates: ['inPlace', 'replaceSubtree'],
  polling: ['short', 'long'],
  popup: ['centered', 'pointer'],
  subrequestAuth: ['cookie', 'apiKey'],
  refreshingImage: ['refreshUrl', 'changingQuery', 'mjpeg'],
  unknownPage: ['notFound', 'serverError', 'emptyPage'],
  pageFeedSize: ['included', 'omitted'],
} as const;

export type Markup = { [Aspect in keyof typeof MARKUP_ASPECTS]: (typeof MARKUP_ASPECTS)[Aspect][number] };

const DEFAULT_MARKUP: Markup = {
  links: 'anchor',
  elementIdentity: 'id',
  pressHandlers: 'inline',
  pageSize: 'body',
  rendering: 'html',
  updates: 'inPlace',
  polling: 'short',
  popup: 'centered',
  subrequestAuth: 'apiKey',
  refreshingImage: 'refreshUrl',
  unknownPage: 'notFound',
  pageFeedSize: 'included',
};

/** Combinations that together cover every value of every aspect. */
export const MARKUP_PRESETS = {
  default: DEFAULT_MARKUP,
  blankTarget: {
    ...DEFAULT_MARKUP,
    links: 'anchorBlank',
    elementIdentity: 'none',
    pressHandlers: 'perElement',
    pageSize: 'wrapper',
    popup: 'pointer',
    subrequestAuth: 'cookie',
    refreshingImage: 'changingQuery',
    unknownPage: 'serverError',
    pageFeedSize: 'omitted',
  },
  scriptRendered: {
    ...DEFAULT_MARKUP,
    links: 'locationHref',
    pressHandlers: 'perElement',
    pageSize: 'wrapper',
    rendering: 'script',
    updates: 'replaceSubtree',
    subrequestAuth: 'cookie',
    unknownPage: 'emptyPage',
    pageFeedSize: 'omitted',
  },
  delegated: {
    ...DEFAULT_MARKUP,
    links: 'locationReplace',
    elementIdentity: 'none',
    pressHandlers: 'delegated',
    pageSize: 'backgroundImage',
    updates: 'replaceSubtree',
    popup: 'pointer',
    refreshingImage: 'changingQuery',
    pageFeedSize: 'omitted',
  },
  streaming: {
    ...DEFAULT_MARKUP,
    links: 'windowOpen',
    polling: 'long',
    subrequestAuth: 'cookie',
    refreshingImage: 'mjpeg',
    pageFeedSize: 'omitted',
  },
  scriptStreaming: {
    ...DEFAULT_MARKUP,
    links: 'locationHref',
    elementIdentity: 'none',
    pressHandlers: 'delegated',
    pageSize: 'backgroundImage',
    rendering: 'script',
    updates: 'replaceSubtree',
    polling: 'long',
    popup: 'pointer',
    refreshingImage: 'mjpeg',
    unknownPage: 'emptyPage',
    pageFeedSize: 'omitted',
  },
} satisfies Record<string, Markup>;

export type MarkupPresetName = keyof typeof MARKUP_PRESETS;

/** A preset name, or the aspects that differ from the default preset. */
export type MarkupOption = MarkupPresetName | Partial<Markup>;

export const MARKUP_PRESET_NAMES = Object.keys(MARKUP_PRESETS) as MarkupPresetName[];

export function resolveMarkup(option: MarkupOption = 'default'): Markup {
  return typeof option === 'string' ? MARKUP_PRESETS[option] : { ...DEFAULT_MARKUP, ...option };
}
