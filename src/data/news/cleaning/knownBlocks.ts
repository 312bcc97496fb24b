/**
 * - `removed`: not the story; it goes with all that it holds.
 * - `unspoken`: shown and searched, but not spoken.
 * - `caption`: the same, and it belongs to the picture before it.
 * - `verse`: spoken, and shown with its line breaks.
 */
export type Treatment = "removed" | "unspoken" | "caption" | "verse";

/**
 * The blocks that are known by name, and who makes them. A name is one whole class, in lower case.
 * "#name" is an id, and "name*" is any class or id that starts so.
 * After a change, raise `CLEANING_VERSION` in article.ts.
 */
// prettier-ignore
export const KNOWN_BLOCKS: [maker: string, treatment: Treatment, names: string][] = [
  ["WordPress", "removed", `wp-block-query wp-block-rss wp-block-post-author* wp-block-post-terms
    wp-block-post-time-to-read wp-block-post-navigation-link wp-block-tag-cloud wp-block-categories
    wp-block-archives wp-block-page-list wp-block-calendar wp-block-search wp-block-latest-posts
    wp-block-latest-comments wp-block-loginout wp-block-comments wp-block-post-comments-form
    wp-block-social-links wp-block-file__embed wp-block-accordion-heading__toggle-icon`],
  ["WordPress", "unspoken", `wp-block-pullquote wp-block-footnotes wp-block-file wp-block-buttons
    wp-block-button wp-block-code wp-embedded-content`],
  ["WordPress", "caption", "wp-caption-text wp-caption-dd wp-element-caption gallery-caption"],
  ["WordPress", "verse", "wp-block-verse"],

  ["Newspack", "removed", `wpnbha newspack-registration newspack-popup newspack-inline-popup
    newspack_global_ad wp-block-newspack-blocks-homepage-articles wp-block-newspack-blocks-carousel
    wp-block-newspack-blocks-author-profile wp-block-newspack-blocks-author-list
    wp-block-newspack-blocks-donate wp-block-newspack-newsletters-subscribe`],
  ["Jetpack", "removed", `sharedaddy jp-relatedposts* #jp-relatedposts wpl-likebox
    wp-block-jetpack-subscriptions wp-block-jetpack-sharing-buttons`],
  ["Author boxes", "removed", `wp-block-co-authors-plus-coauthors pp-multiple-authors-boxes-wrapper
    saboxplugin-wrap`],
  ["Counters", "removed", "rt-reading-time post-views"],
  ["Tables of contents", "removed", "ez-toc-container #ez-toc-container #toc_container"],
  ["Lists of other stories", "removed", `wpp-list yarpp* crp_related related-posts related-stories
    related-articles module-crunchbase`],
  ["Share bars", "removed", `printfriendly addtoany_share_save_container addthis_toolbox
    sharethis-inline-share-buttons feedflare twitter-actions`],
  ["Advertisements", "removed", `ad ads advert advertisement ad-slot ad-unit ad-container ad-wrapper
    ad-banner adsbygoogle adrotate* #div-gpt-ad* outbrain #taboola-*`],
  ["Sign-up forms", "removed", "mc4wp-form #mc_embed_signup"],
  ["Code samples", "unspoken", "brush: wp-block-syntaxhighlighter-code"],

  ["Ghost", "removed", "kg-cta-card kg-signup-card kg-audio-player kg-video-player-container"],
  ["Ghost", "unspoken", "kg-bookmark-card kg-file-card kg-button-card"],
  ["Substack", "removed", `button-wrapper captioned-button-wrap digest-post-embed embedded-post
    subscription-widget-wrap*`],
  ["Substack", "unspoken", "footnote-anchor file-embed-wrapper"],
  ["Social networks", "unspoken", "instagram-media tiktok-embed"],

  ["Many themes", "removed", "screen-reader-text sr-only visually-hidden"],
  ["Many themes", "unspoken", "pullquote pull-quote footnote footnotes"],
  ["Many themes", "caption", `caption-text image-caption photo-caption credit image-credit
    photo-credit media-credit`],

  // A saved story can be cleaned again from its own HTML.
  ["This app", "unspoken", "unspoken"],
  ["This app", "caption", "caption"],
  ["This app", "verse", "verse"],
];
