// Metro compiles the style sheet; a render test needs none of it.
module.exports = {};
