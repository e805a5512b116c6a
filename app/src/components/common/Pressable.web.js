// Dragging across a name to copy it ends in a click too.
function endsSelection({ detail, currentTarget }) {
  const selection = getSelection();
  return detail > 0 && !selection.isCollapsed && currentTarget.contains(selection.anchorNode);
}

// One plain element. React Native for Web's own follows hover, focus and touches in JavaScript,
// which makes it the costliest part of a row. Here the `active:` classes show a press.
export function Pressable({ role, onPress, disabled, href, hrefAttrs, className, ...props }) {
  const Tag = href ? 'a' : role === 'button' ? 'button' : 'div';

  // A sheet's clicks bubble to whatever opened it, so a press stops here.
  function onClick(event) {
    event.stopPropagation();
    if (!disabled && !(Tag === 'div' && endsSelection(event))) onPress?.(event);
  }

  // A browser presses only its own buttons and links by keyboard.
  function onKeyDown(event) {
    props.onKeyDown?.(event);
    const presses = event.key === 'Enter' || (event.key === ' ' && role !== 'link');
    if (Tag !== 'div' || !presses || event.target !== event.currentTarget) return;
    event.preventDefault();
    if (!event.repeat) onClick(event);
  }

  return (
    <Tag
      role={role}
      tabIndex={disabled ? -1 : 0}
      aria-disabled={disabled ? true : undefined}
      {...(Tag === 'button' ? { type: 'button', disabled } : { href, ...hrefAttrs })}
      {...props}
      className={`plain-view touch-manipulation ${disabled ? '' : 'cursor-pointer'} ${className}`}
      onClick={onClick}
      onKeyDown={onKeyDown}
    />
  );
}
