{% set hero_color_names = ("background", "accent", "hero", "onHero", "heroAccent", "heroButton", "onHeroButton") %}

{% macro define_scheme(scheme, is_for_hero) -%}
:root { {% for name, color in tokens.colors[scheme].items() if (name in hero_color_names) == is_for_hero %}--{{ name }}: {{ color }}; {% endfor %} }
{%- endmacro %}

{% macro define_colors(is_for_hero) -%}
{{ define_scheme("light", is_for_hero) }}
@media screen and (prefers-color-scheme: dark) { {{ define_scheme("dark", is_for_hero) }} }
{%- endmacro %}
