module.exports = require("./serveBuild").serveBuild;
