import { LANGUAGES } from '../common/language';
import { createLink, type PageOptions } from './pageOptions';

const LOCALES = { en: 'en_GB', ja: 'ja_JP' };

interface LinkPreviewTagsProps {
  page: PageOptions;
  path: string;
  type: 'website' | 'article';
  title: string;
  description: string;
  imagePath?: string | null;
}

export function LinkPreviewTags(props: LinkPreviewTagsProps) {
  const { page, path, type, title, description, imagePath } = props;
  const url = page.publicUrl + path;
  return (
    <>
      <meta name="description" content={description} />
      <meta property="og:site_name" content="Shirube" />
      <meta property="og:type" content={type} />
      <meta property="og:title" content={title} />
      <meta property="og:description" content={description} />
      <meta property="og:url" content={url} />
      <meta property="og:locale" content={LOCALES[page.language]} />
      {imagePath && <meta property="og:image" content={page.publicUrl + imagePath} />}
      <meta name="twitter:card" content={imagePath ? 'summary_large_image' : 'summary'} />
      {LANGUAGES.map((language) => (
        <link rel="alternate" hreflang={language} href={createLink(url, language)} />
      ))}
    </>
  );
}
