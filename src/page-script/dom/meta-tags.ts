import { observeMutations } from './mutations';

/** Keeps a `<meta>` with `name` in the document, and overwrites the `content` of the page's own. */
export function enforceMetaTag(name: string, content: string): void {
  const metaTags = document.getElementsByTagName('meta');
  const applyMetaTag = () => {
    const namedTags = [...metaTags].filter(tag => tag.name.toLowerCase() === name);
    if (namedTags.length === 0)
      document.head?.append(Object.assign(document.createElement('meta'), { name, content }));
    namedTags.filter(tag => tag.content !== content).forEach(tag => tag.setAttribute('content', content));
  };
  applyMetaTag();
  observeMutations(applyMetaTag);
}
