const createTagSet = (tagNames) => new Set(tagNames.split(/\s+/));

export const TABLE_PART_TAGS = createTagSet('caption thead tbody tfoot tr td th');
export const BLOCK_TAGS = new Set([
  ...createTagSet('div p blockquote pre h1 h2 h3 h4 h5 h6 ul ol li dl dt dd table'),
  ...TABLE_PART_TAGS,
]);
export const INLINE_TAGS = createTagSet('a b strong i em u s sub sup small code mark');
export const VOID_TAGS = createTagSet('br hr img');

/** Elements that are removed together with their content. Any other unknown element keeps its text. */
export const DISCARDED_TAGS = createTagSet('script style title template iframe noembed noframes xml');

/** Source tag name -> the allowed tag that renders it. */
export const TAG_ALIASES = new Map(
  Object.entries({
    div: `address article aside body center details fieldset figcaption figure footer form header legend
      main nav option section summary`,
    pre: 'listing plaintext textarea xmp',
    code: 'kbd samp tt',
    s: 'del strike',
    u: 'ins',
    i: 'cite',
  }).flatMap(([tag, aliases]) => [...createTagSet(aliases)].map((alias) => [alias, tag])),
);
