/**
 * - `removed`: not the story; it goes with all that it holds.
 * - `paywall`: the same, and it stands for the rest of the story, so what is left is a summary.
 * - `furniture`: removed if it holds only links or a stock label, such as "Upload a file".
 * - `unspoken`: shown and searched, but not spoken.
 * - `caption`: the same, and it belongs to the picture before it.
 * - `verse`: spoken, and shown with its line breaks.
 * - `subtitle`: spoken as a heading, and left out of the excerpt.
 * - `table`: the table in it stays a table, whatever its shape.
 * - `trimmed`: a summary in it may have been cut inside a word, which is then dropped.
 */
export type Treatment =
  | "removed"
  | "paywall"
  | "furniture"
  | "unspoken"
  | "caption"
  | "verse"
  | "subtitle"
  | "table"
  | "trimmed";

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
  ["WordPress", "table", "wp-block-table"],

  ["Newspack", "removed", `wpnbha newspack-registration newspack-popup newspack-inline-popup
    newspack_global_ad wp-block-newspack-blocks-homepage-articles wp-block-newspack-blocks-carousel
    wp-block-newspack-blocks-author-profile wp-block-newspack-blocks-author-list
    wp-block-newspack-blocks-donate wp-block-newspack-newsletters-subscribe`],
  ["Newspack", "paywall", "newspack-content-gate__gate"],
  ["Membership plugins", "paywall", `jetpack-subscriber-paywall pmpro_content_message
    leaky_paywall_message_wrap mepr-unauthorized-message`],
  ["Jetpack", "removed", `sharedaddy jp-relatedposts* #jp-relatedposts wpl-likebox
    wp-block-jetpack-subscriptions wp-block-jetpack-sharing-buttons`],
  ["Author boxes", "removed", `wp-block-co-authors-plus-coauthors pp-multiple-authors-boxes-wrapper
    saboxplugin-wrap`],
  ["Counters", "removed", "rt-reading-time post-views"],
  ["Tables of contents", "removed", "ez-toc-container #ez-toc-container #toc_container"],
  ["Lists of other stories", "removed", `wpp-list yarpp* crp_related related-posts related-stories
    related-articles module-crunchbase`],
  ["Share bars", "removed", `printfriendly addtoany_share_save_container addthis_toolbox
    sharethis-inline-share-buttons feedflare twitter-actions twitter-timeline twitter-follow-button
    twitter-share-button`],
  ["Sliders' thumbnails", "removed", "flex-control-thumbs carousel-indicators"],
  ["Advertisements", "removed", `ad ads advert advertisement ad-slot ad-unit ad-container ad-wrapper
    ad-banner adsbygoogle adrotate* #div-gpt-ad* outbrain #taboola-*`],
  ["Sign-up forms", "removed", "mc4wp-form #mc_embed_signup"],
  ["Code samples", "unspoken", "brush: wp-block-syntaxhighlighter-code"],

  ["Drupal", "removed", `field-type-taxonomy-term-reference field-name-field-date1 file-icon
    field--name-title field--name-uid field--name-created field--name-field-tags
    field--name-field-category field--name-field-section node__links`],
  ["Drupal", "trimmed", "field-type-text-with-summary field--type-text-with-summary"],
  ["Drupal", "furniture", "field-label field__label"],
  ["Drupal", "unspoken", "field-type-file field--type-file #advpoll-*"],
  ["Drupal", "caption", `image-field-caption field-name-field-caption field-name-field-image-caption
    field-name-field-photo-credit field--name-field-caption field--name-field-credit`],
  ["Drupal", "subtitle", "field-name-field-subhead field-name-field-subtitle field--name-field-subtitle"],
  ["BLOX", "removed", "tncms-region tnt-ads tnt-ads-container asset-tags"],
  ["Squarespace", "removed", `sqs-block-summary-v2 sqs-block-newsletter sqs-block-donation
    sqs-gallery-thumbnails v6-visually-hidden`],
  ["Squarespace", "unspoken", "sqs-block-button"],
  ["Ghost", "paywall", "gh-post-upgrade-cta"],
  ["Ghost", "removed", "kg-cta-card kg-signup-card kg-audio-player kg-video-player-container"],
  ["Ghost", "unspoken", "kg-bookmark-card kg-file-card kg-button-card"],
  ["Substack", "removed", `button-wrapper captioned-button-wrap digest-post-embed embedded-post
    subscription-widget-wrap* image-link-expand`],
  ["Substack", "unspoken", "footnote-anchor file-embed-wrapper"],
  ["Social networks", "unspoken", "instagram-media tiktok-embed"],

  ["Many themes", "removed", "screen-reader-text sr-only visually-hidden"],
  ["Many themes", "unspoken", "pullquote pull-quote footnote footnotes"],
  ["Many themes", "verse", "verse"],
  ["Many themes", "caption", `caption caption-text image-caption photo-caption credit image-credit
    photo-credit media-credit photocaption photocredit`],
];
