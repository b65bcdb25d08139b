const {TypeFlags} = require('typescript');

/** Whether it can be "" or 0, which `&&` hands on to be drawn. */
function canLeak(type) {
  if (type.isUnion()) return type.types.some(canLeak);
  if (type.isLiteral()) return !type.value;
  return Boolean(type.flags & (TypeFlags.String | TypeFlags.Number));
}

/** Refuses `{count && <Row />}`. A browser shrugs at text outside a `Text`, and a phone does not. */
module.exports = {
  meta: {
    type: 'problem',
    messages: {leak: 'This can leave "" or 0 outside a Text. Compare it.'},
  },
  create(context) {
    const {getTypeAtLocation} = context.sourceCode.parserServices;
    function check({left}) {
      if (canLeak(getTypeAtLocation(left)))
        context.report({node: left, messageId: 'leak'});
    }
    const drawn = [
      '[right.type=/^JSX/]',
      ':matches(JSXElement, JSXFragment) > JSXExpressionContainer > *',
    ];
    return {[`LogicalExpression[operator="&&"]:matches(${drawn})`]: check};
  },
};
